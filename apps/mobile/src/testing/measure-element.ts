// Jest runs no layout engine, so sizes are lower bounds computed from styles.
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Axis = 'width' | 'height';

/** No common character of the app's fonts is much narrower, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.4;

const STYLE_KEYS = {
  width: { minimum: 'minWidth', padding: 'paddingHorizontal', edges: ['paddingLeft', 'paddingRight'] },
  height: { minimum: 'minHeight', padding: 'paddingVertical', edges: ['paddingTop', 'paddingBottom'] },
};

export const isHostElement = (element: ReactTestInstance) => typeof element.type === 'string';

const getStyle = (element: ReactTestInstance) => StyleSheet.flatten(element.props.style) ?? {};

export function listHostAncestors({ parent }: ReactTestInstance): ReactTestInstance[] {
  return parent ? [parent, ...listHostAncestors(parent)].filter(isHostElement) : [];
}

function listHostChildren(element: ReactTestInstance): ReactTestInstance[] {
  return element.children
    .filter((child) => typeof child !== 'string')
    .flatMap((child) => (isHostElement(child) ? [child] : listHostChildren(child)));
}

function countCharacters(node: ReactTestInstance | string): number {
  return typeof node === 'string' ? node.length : node.children.reduce((sum, child) => sum + countCharacters(child), 0);
}

function measureContent(element: ReactTestInstance, axis: Axis): number {
  const { lineHeight = 0, fontSize = 0, flexDirection } = getStyle(element);
  if (String(element.type) === 'Text')
    return axis === 'height' ? lineHeight : countCharacters(element) * fontSize * CHARACTER_WIDTH_RATIO;
  const sizes = listHostChildren(element).map((child) => measureElement(child, axis));
  const isMainAxis = (flexDirection === 'row') === (axis === 'width');
  return isMainAxis ? sizes.reduce((sum, size) => sum + size, 0) : Math.max(0, ...sizes);
}

/** Returns the size in points that `element` has at least along `axis`, apart from any stretching. */
export function measureElement(element: ReactTestInstance, axis: Axis): number {
  const style = getStyle(element);
  const keys = STYLE_KEYS[axis];
  const padding = keys.edges.reduce((sum, edge) => sum + (style[edge] ?? style[keys.padding] ?? style.padding ?? 0), 0);
  const size = typeof style[axis] === 'number' ? style[axis] : padding + measureContent(element, axis);
  return Math.max(size, style[keys.minimum] ?? 0);
}

/** Tells whether `element` takes its width from its parent, as a flexible or a stretched child. */
export function isWidthFlexible(element: ReactTestInstance): boolean {
  const { width, flex, flexGrow, alignSelf } = getStyle(element);
  const { flexDirection, alignItems } = getStyle(listHostAncestors(element)[0]);
  if (typeof width === 'number') return false;
  return flexDirection === 'row' ? Boolean(flex ?? flexGrow) : (alignSelf ?? alignItems ?? 'stretch') === 'stretch';
}

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { TARGET_SIZES } from '../ui';
import { isHostElement, isWidthFlexible, listHostAncestors, measureElement } from './measure-element';

/** The roles that both screen readers present as a control. `slider` is absent, because iOS ignores it. */
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'adjustable'];
const CONTROL_HANDLERS = ['onClick', 'onPress', 'onAccessibilityAction'];

const isTextInput = (element: ReactTestInstance) => String(element.type) === 'TextInput';
const isModal = (element: ReactTestInstance) => String(element.type) === 'Modal';
const getLabel = ({ props }: ReactTestInstance): string | undefined => props['aria-label'] ?? props.accessibilityLabel;

/** A control with `accessible={false}` is a shortcut for the finger, such as a bar of the slider. */
function isControl(element: ReactTestInstance): boolean {
  if (!isHostElement(element) || element.props.accessible === false) return false;
  const isInteractive = isTextInput(element) || CONTROL_HANDLERS.some((name) => element.props[name]);
  return isInteractive && !isHiddenFromAccessibility(element);
}

/** VoiceOver does not enter an accessible element, so it cannot reach a control inside one. */
function isFocusable(control: ReactTestInstance): boolean {
  const isElement = isTextInput(control) || control.props.accessible === true;
  return isElement && !listHostAncestors(control).some(({ props }) => props.accessible);
}

function listProblems(control: ReactTestInstance): string[] {
  const role = control.props.role ?? control.props.accessibilityRole;
  const checks = {
    'no control role': isTextInput(control) || CONTROL_ROLES.includes(role),
    'no label': Boolean(getLabel(control)?.trim()),
    'not focusable': isFocusable(control),
    'too short': measureElement(control, 'height') >= TARGET_SIZES.minimum,
    'too narrow': isWidthFlexible(control) || measureElement(control, 'width') >= TARGET_SIZES.minimum,
  };
  return Object.entries(checks)
    .filter(([, isPassed]) => !isPassed)
    .map(([problem]) => `${role} "${getLabel(control)}": ${problem}`);
}

/** Returns the controls that a screen reader is offered: those of the open sheet, or else those of the screen. */
export function listControls(): ReactTestInstance[] {
  return (screen.UNSAFE_root.findAll(isModal).at(-1) ?? screen.UNSAFE_root).findAll(isControl);
}

/** Returns one line for each missing role, missing label, unreachable control and small target. */
export function listControlProblems(): string[] {
  return listControls().flatMap(listProblems);
}

/** Returns the text of the element that the app last moved the screen reader to. */
export function getFocusedText(): string | undefined {
  const [element] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
  return (element as unknown as ReactTestInstance | undefined)?.props.children;
}

export function getLastAnnouncement(): string | undefined {
  return jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall?.[0];
}

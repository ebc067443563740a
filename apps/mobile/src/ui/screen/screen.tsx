import { useRef, type ReactElement, type ReactNode, type Ref, type RefObject } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
} from 'react-native';
import { Stack } from '../components/stack';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScreenHeading, type ScreenHeadingProps } from './screen-heading';
import { useFocusedFieldScrolling } from './use-focused-field-scrolling';
import { useScrollEdges } from './use-scroll-edges';

type Refresh = { isRefreshing: boolean; onRefresh(): void };
type CommonProps = ScreenFrameProps & ScreenHeadingProps & { refresh?: Refresh };

function useRefreshControl(refresh?: Refresh): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

export type ScreenProps = CommonProps & {
  /** A `Hero`, in place of the top bar. */
  hero?: ReactNode;
  /** Content above the title, such as a rounded `Illustration`. */
  header?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
};

/** A scrolling screen, whose children are one card gap apart. */
export function Screen({
  title,
  eyebrow,
  subtitle,
  hero,
  header,
  refresh,
  scrollRef: providedScrollRef,
  footer,
  children,
  ...frame
}: ScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const refreshControl = useRefreshControl(refresh);
  const { scrollProps, getViewport, ...edges } = useScrollEdges();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? ownScrollRef;
  const contentRef = useFocusedFieldScrolling(scrollRef, getViewport);
  // At large text sizes a fixed footer would leave no room for the content, so it scrolls with it.
  return (
    <ScreenFrame
      {...frame}
      {...edges}

      isUnderStatusBar={Boolean(hero)}
      footer={!isLargeText && footer}
    >
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef}
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={styles.grow}
      >
        {hero}
        <Stack style={[styles.grow, styles.content]}>
          {header}
          <ScreenHeading
            title={title}
            eyebrow={eyebrow}
            subtitle={subtitle}
            isLarge={frame.isTab ?? Boolean(hero)}
            action={frame.isTab && frame.action}
          />
          {children}
          {isLargeText && footer ? <Stack style={styles.scrollingFooter}>{footer}</Stack> : null}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = CommonProps & {
  /** Props of the `FlatList`. Items are one card gap apart, unless it has an `ItemSeparatorComponent`. */
  list: Omit<FlatListProps<Item>, 'ListHeaderComponent'> & { ref?: Ref<FlatList<Item>> };
};

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** A screen around a virtualized list. Its children scroll above the first item. */
export function ListScreen<Item>({
  title,
  eyebrow,
  subtitle,
  refresh,
  list,
  children,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(refresh);
  return (
    <ScreenFrame {...frame} hasContentBelow>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.grow, styles.content]}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponent={
          <Stack style={styles.listHeader}>
            <ScreenHeading
              title={title}
              eyebrow={eyebrow}
              subtitle={subtitle}
              isLarge={frame.isTab}
              action={frame.isTab && frame.action}
            />
            {children}
          </Stack>
        }
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  scrollingFooter: { marginTop: 'auto', paddingTop: SPACING.md },
  listHeader: { marginBottom: SPACING.md },
  itemGap: { height: SPACING.md },
});

import type { ReactElement, ReactNode, Ref } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../components/stack';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScreenHeading, type ScreenHeadingProps } from './screen-heading';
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

/** Without a fixed footer or a tab bar, content scrolls under the home bar, and its end stays clear of it. */
function useContentStyle({ isTab, footer }: ScreenFrameProps): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: SPACING.md + (isTab || footer ? 0 : bottom) }];
}

export type ScreenProps = CommonProps & {
  /** A `Hero`, in place of the top bar. */
  hero?: ReactNode;
  /** Content above the title, such as a rounded `Illustration`. */
  header?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

/** A scrolling screen, whose children are one card gap apart. */
export function Screen({
  title,
  eyebrow,
  subtitle,
  hero,
  header,
  refresh,
  scrollRef,
  footer,
  children,
  ...frame
}: ScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const refreshControl = useRefreshControl(refresh);
  const { scrollProps, ...edges } = useScrollEdges();
  // At large text sizes a fixed footer would leave no room for the content, so it scrolls with it.
  const fixedFooter = !isLargeText && footer;
  const contentStyle = useContentStyle({ isTab: frame.isTab, footer: fixedFooter });
  return (
    <ScreenFrame
      {...frame}
      {...edges}
      isUnderHomeBar={!fixedFooter}
      isUnderStatusBar={Boolean(hero)}
      footer={fixedFooter}
    >
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={styles.grow}
      >
        {hero}
        <Stack style={[styles.grow, contentStyle]}>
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
  const contentStyle = useContentStyle(frame);
  return (
    <ScreenFrame {...frame} isUnderHomeBar={!frame.footer} hasContentBelow>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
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
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  scrollingFooter: { marginTop: 'auto', paddingTop: SPACING.md },
  listHeader: { marginBottom: SPACING.md },
  itemGap: { height: SPACING.md },
});

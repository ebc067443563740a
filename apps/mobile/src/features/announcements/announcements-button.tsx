import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, IconButton, RADII, SPACING, Text } from '../../ui';
import { useUnreadAnnouncementCount } from './announcement-inbox';

export function AnnouncementsButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadAnnouncementCount();
  return (
    <View>
      <IconButton
        icon={Megaphone}
        accessibilityLabel={unreadCount > 0 ? `Announcements, ${unreadCount} unread` : 'Announcements'}
        onPress={() => navigation.navigate('Announcements')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="axisStrong" color="onPrimary">
            {unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.accentText,
    pointerEvents: 'none',
  },
}));

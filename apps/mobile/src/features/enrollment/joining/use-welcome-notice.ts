import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ComponentProps } from 'react';
import { useSessionState, useWithdrawalStatus } from '../../../data';
import { useAnnouncement, type Banner } from '../../../ui';

/** `isSignInNext` makes Sign in the main button, in place of Join. */
type Notice = ComponentProps<typeof Banner> & { isSignInNext?: boolean };

const NOTICES = {
  sending: {
    icon: CloudUpload,
    title: 'Your withdrawal is waiting to be sent',
    message:
      'Collection has stopped on this phone. We’ll tell the study when you’re back online, so keep the app until then.',
  },
  needsSignIn: {
    isSignInNext: true,
    icon: LogIn,
    title: 'Sign in to finish withdrawing',
    message:
      'Collection has stopped on this phone, but the study hasn’t heard yet. Signing in once sends your request.',
  },
  withdrawn: {
    tone: 'primary',
    icon: CircleCheck,
    title: 'You have left the study',
    message: 'Your entries were removed from this phone. Thank you for taking part.',
  },
  accountDeleted: {
    tone: 'primary',
    icon: CircleCheck,
    title: 'Your account is deleted',
    message: 'Your entries were removed from this phone. Thank you for taking part.',
  },
  sessionExpired: {
    isSignInNext: true,
    icon: LogIn,
    title: 'Please sign in again',
    message: 'You were signed out. Your entries are safe, and any that are waiting will upload after you sign in.',
  },
  signedOut: {
    isSignInNext: true,
    tone: 'primary',
    icon: CircleCheck,
    title: 'You are signed out',
    message: 'Sign in whenever you like to pick up where you left off.',
  },
} satisfies Record<string, Notice>;

/** Returns why the participant is back on Welcome, and announces it. */
export function useWelcomeNotice(): Notice | null {
  const withdrawalStatus = useWithdrawalStatus();
  const { signOutReason } = useSessionState();
  const reason = withdrawalStatus === 'none' ? signOutReason : withdrawalStatus;
  const notice = reason && NOTICES[reason];
  useAnnouncement(notice?.title);
  return notice;
}

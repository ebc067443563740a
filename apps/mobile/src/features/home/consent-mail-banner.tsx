import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useAccount } from '../../data';
import { Banner } from '../../ui';

/** Shows while the server is retrying the copy of a signed consent. */
export function ConsentMailBanner(): ReactElement | null {
  const isRetrying = useAccount()?.consents.some(({ emailStatus }) => emailStatus === 'retrying');
  if (!isRetrying) return null;
  return (
    <Banner
      icon={Mail}
      title="Your consent copy is delayed"
      message="Check your inbox or spam folder; we will resend"
    />
  );
}

import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, type ButtonProps } from './button';
import { InlineError } from './inline-error';

type ContactButtonProps = Omit<ButtonProps, 'onPress'> & {
  /** A `tel:`, `sms:` or `mailto:` URL. */
  url: string;
  /** Shown if the phone has no app for `url`. */
  failureMessage: string;
};

export function ContactButton({ url, failureMessage, ...button }: ContactButtonProps): ReactElement {
  const { links } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button variant="secondary" {...button} onPress={() => links.openExternal(url).catch(() => setHasFailed(true))} />
      <InlineError message={hasFailed ? failureMessage : null} />
    </>
  );
}

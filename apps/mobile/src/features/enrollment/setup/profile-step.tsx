import type { ReactElement } from 'react';
import { Button, Screen } from '../../../ui';
import { FormError } from '../form-error';
import { ProfileFields } from '../profile/profile-fields';
import { useProfileForm } from '../profile/use-profile-form';
import { SignOutButton } from '../sign-out-button';

export function ProfileStep({ onDone }: { onDone(): void }): ReactElement {
  const { scrollRef, ...form } = useProfileForm();
  return (
    <Screen
      scrollRef={scrollRef}
      title="A little about you"
      subtitle="This decides which questions you see. You can change it later."
      action={<SignOutButton />}
      footer={
        <>
          <FormError errors={form.errors} />
          <Button label="Continue" onPress={() => form.submit(onDone)} />
        </>
      }
    >
      <ProfileFields control={form.control} scrollRef={scrollRef} />
    </Screen>
  );
}

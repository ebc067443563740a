import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Screen, showToast, useDiscardConfirmation } from '../../../ui';
import { FormError } from '../form-error';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { scrollRef, ...form } = useProfileForm();
  const { discardDialog, leaveWithoutConfirmation } = useDiscardConfirmation(form.isDirty);

  function handleSaved(): void {
    showToast('Profile saved');
    leaveWithoutConfirmation(CommonActions.goBack());
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title="Your profile"
      subtitle="If your diagnosis changes, update it here. Your earlier entries stay as they are."
      onBack={navigation.goBack}
      footer={
        <>
          <FormError errors={form.errors} />
          <Button label="Save" onPress={() => form.submit(handleSaved)} />
        </>
      }
    >
      <ProfileFields control={form.control} scrollRef={scrollRef} />
      {discardDialog}
    </Screen>
  );
}

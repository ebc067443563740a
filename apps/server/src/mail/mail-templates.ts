export type MailTemplate = { subject: string; introduction: string; closing: string };

const CODE_CLOSING =
  "The code works once, for 10 minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.";

/** No message names the condition, because mail is not private and an address can be mistyped. */
export const MAIL_TEMPLATES = {
  signUpCode: {
    subject: 'Your Daymark code',
    introduction: 'Enter this code in the app to confirm your email address.',
    closing: CODE_CLOSING,
  },
  existingAccountCode: {
    subject: 'Your Daymark code',
    introduction:
      'You already have an account with this address. Enter this code in the app to sign in to it. Its password stays the same.',
    closing: CODE_CLOSING,
  },
  signInCode: {
    subject: 'Your Daymark sign-in code',
    introduction: 'Enter this code in the app to sign in.',
    closing: CODE_CLOSING,
  },
  resetPasswordCode: {
    subject: 'Your Daymark password reset code',
    introduction: 'Enter this code in the app to choose a new password.',
    closing: CODE_CLOSING,
  },
  reauthenticationCode: {
    subject: 'Your Daymark confirmation code',
    introduction: "Enter this code in the app to confirm that it's you who is changing or deleting your account.",
    closing: CODE_CLOSING,
  },
  changeEmailCode: {
    subject: 'Confirm your new Daymark address',
    introduction: 'Enter this code in the app to use this address for your account.',
    closing: CODE_CLOSING,
  },
  unknownAddress: {
    subject: 'Signing in to Daymark',
    introduction:
      'Someone asked for a Daymark code for this address, but it has no account. If that was you, try the address that you joined with, or choose Join in the app.',
    closing: "If it wasn't you, you can ignore this email.",
  },
  addressInUse: {
    subject: 'This address already has a Daymark account',
    introduction:
      'Someone asked to move a Daymark account to this address. It already has an account, so nothing has changed. If that was you, choose another address.',
    closing: "If it wasn't you, you can ignore this email.",
  },
  passwordChanged: {
    subject: 'Your Daymark password was changed',
    introduction: 'Your account has a new password, and your other phones were signed out.',
    closing: "If you didn't do this, reset your password from the app's sign-in screen and tell the study team.",
  },
  emailChanged: {
    subject: 'Your Daymark address was changed',
    introduction: 'Your account now uses another email address. We will no longer write to this one.',
    closing: "If you didn't do this, tell the study team right away.",
  },
  consentCopy: {
    subject: 'Your signed Daymark consent form',
    introduction: 'Thank you for taking part. The consent form that you signed is attached, for you to keep.',
    closing: 'Taking part is always your choice. You can read the form again, or leave, from the More tab of the app.',
  },
  withdrawalConfirmed: {
    subject: 'You have left the Daymark study',
    introduction:
      'Your withdrawal is complete, and we collect nothing more from you. The study keeps what you shared before you left, as your consent form describes.',
    closing: 'Thank you for the time that you gave. You are welcome to join again from the app.',
  },
  accountDeleted: {
    subject: 'Your Daymark account was deleted',
    introduction:
      'We deleted your account, your email address and any notes that you wrote, and we collect nothing more from you. If you joined the study, it keeps your signed consent form and your coded study data, as that form describes.',
    closing: 'This is our last email to you. Thank you for the time that you gave.',
  },
} satisfies Record<string, MailTemplate>;

export type MailKind = keyof typeof MAIL_TEMPLATES;

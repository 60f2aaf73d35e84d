export const MAIL_LANGUAGES = ['en', 'ja'] as const;

export type MailLanguage = (typeof MAIL_LANGUAGES)[number];

export function composeSignInMail(language: MailLanguage, code: string, lifetimeMinutes: number) {
  const { subject, paragraphs } = {
    en: {
      subject: 'Your Najimi sign-in code',
      paragraphs: [
        'Enter this code in Najimi to sign in:',
        code,
        `It works once and expires in ${lifetimeMinutes} minutes. Do not share it with anyone.`,
        'If you did not ask for a code, you can ignore this email.',
      ],
    },
    ja: {
      subject: '【Najimi】ログイン用の確認コード',
      paragraphs: [
        'Najimiの画面に、次の確認コードを入力してください。',
        code,
        `有効期限は${lifetimeMinutes}分で、1回だけ使えます。ほかの方には教えないでください。`,
        'お心当たりがない場合は、このメールを削除してください。',
      ],
    },
  }[language];
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}

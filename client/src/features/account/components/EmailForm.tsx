import { emailSchema } from '@gcv/protocol';
import { failedWith } from '../../../api';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { useFieldForm } from '../../../hooks/useFieldForm';
import { sendCode, type SentCode } from '../actions';

export function EmailForm({ initial, onSent }: { initial: string; onSent(sent: SentCode): void }) {
  const form = useFieldForm(emailSchema, (email) => sendCode(email).then(onSent), initial);
  return (
    <>
      <Field
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.field}
      />
      <Button title="Send code" {...form.button} />
      {/* The app may have been closed while the rider fetched the first code from their mail. */}
      {failedWith(form.error, 'rate_limited') && (
        <Button
          variant="link"
          title="I already have a code"
          onPress={() => onSent({ email: emailSchema.parse(form.field.value), resendAtMs: 0 })}
        />
      )}
    </>
  );
}

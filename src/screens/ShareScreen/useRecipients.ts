import {useState} from 'react';

import {
  addRecipients,
  isAddressFinished,
  type RecipientsState,
} from './addRecipients';

export type RecipientsField = ReturnType<typeof useRecipients>;

export function useRecipients(initialRecipients: string[]) {
  const [state, setState] = useState<RecipientsState>({
    recipients: initialRecipients,
    text: '',
    errorCode: null,
  });
  const {recipients, text} = state;

  return {
    ...state,
    changeText(newText: string) {
      setState(
        isAddressFinished(text, newText)
          ? addRecipients(recipients, newText)
          : {recipients, text: newText, errorCode: null},
      );
    },
    commitText: () => setState(addRecipients(recipients, text)),
    remove(email: string) {
      setState({
        recipients: recipients.filter(recipient => recipient !== email),
        text,
        errorCode: null,
      });
    },
    /** Returns all recipients, including one still being typed, or `null` after showing an error. */
    validate(): string[] | null {
      const result = addRecipients(recipients, text);
      const errorCode =
        result.errorCode ??
        (result.recipients.length === 0 ? 'recipients_required' : null);
      setState({...result, errorCode});
      return errorCode ? null : result.recipients;
    },
  };
}

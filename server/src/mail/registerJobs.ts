import type {Context} from '../context';
import {failMessage, sendMessage} from '../deliveries/sendMessage';
import {sendOfficeConfirmedMail} from '../town-halls/waiterMail';
import {sendParcelHiddenMail} from './moderatorNotices';

export function registerMailJobs(context: Context): void {
  const {mailQueue} = context;
  mailQueue.register('delivery', {
    run: id => sendMessage(context, id),
    onExhausted: id => failMessage(context, id),
  });
  mailQueue.register('office_confirmed', {
    run: id => sendOfficeConfirmedMail(context, id),
  });
  mailQueue.register('parcel_hidden', {
    run: id => sendParcelHiddenMail(context, id),
  });
}

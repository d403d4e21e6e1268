import {AppText} from '../AppText';

/** Says why the button below it does not work yet. */
export function BlockedReason({message}: {message: string}) {
  return (
    <AppText variant="secondary" className="text-center text-warning-60">
      {message}
    </AppText>
  );
}

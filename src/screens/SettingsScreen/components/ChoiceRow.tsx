import type {LucideIcon} from 'lucide-react-native';

import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/components/modals/OptionSheet';
import {useDisclosure} from '@/hooks/useDisclosure';

interface ChoiceRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  options: {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  ...choice
}: ChoiceRowProps<Value>) {
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        subtitle={
          choice.options.find(({value}) => value === choice.value)?.label
        }
        onPress={sheet.open}
      />
      <OptionSheet {...choice} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

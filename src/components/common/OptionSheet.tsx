import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { ListRow, type ListRowProps } from './ListRow';
import { RadioMark } from './RadioMark';
import type { SheetProps } from './Sheet';
import { SpokenSheet } from './SpokenSheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'leading' | 'destructive'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  options: readonly SheetOption<Value>[];
  /** Makes the options radios. Use null, not undefined, as the value of a "none" option. */
  selectedValue?: Value;
  /** Called after onClose. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isChoice = selectedValue !== undefined;
  const getSpeech = () => [
    { text: sheetProps.title },
    ...options.map(({ label }) => ({ text: label })),
  ];

  function selectOption(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <SpokenSheet {...sheetProps} getSpeech={getSpeech}>
      <View role={isChoice ? 'radiogroup' : undefined}>
        {options.map(({ value, ...row }, index) => (
          <Fragment key={String(value)}>
            {index > 0 && <Divider />}
            <ListRow
              {...row}
              role={isChoice ? 'radio' : 'button'}
              aria-checked={isChoice ? value === selectedValue : undefined}
              trailing={isChoice ? <RadioMark selected={value === selectedValue} /> : undefined}
              onPress={() => selectOption(value)}
            />
          </Fragment>
        ))}
      </View>
    </SpokenSheet>
  );
}

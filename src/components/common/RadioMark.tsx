import { Icon } from './Icon';

export function RadioMark({ selected }: { selected: boolean }) {
  return (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      tone={selected ? 'default' : 'muted'}
    />
  );
}

import { formatElapsedTime } from '../../i18n/formatters';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = { startMs: number };

/** Marks text that plays its moment of the recording when tapped. */
export function StartTime({ startMs }: Props) {
  return (
    <AppText variant="label" color="accent">
      <Icon name="play" size={12} /> {formatElapsedTime(startMs)}
    </AppText>
  );
}

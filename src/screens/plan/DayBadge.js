import { StarBadge } from '../../components/StarBadge';
import { DAY_STYLES } from './dayStyles';

export function DayBadge({ day, size }) {
  const { fill, text } = DAY_STYLES[day.status];
  return <StarBadge label={day.dayNumber} size={size} fill={fill} color={text} />;
}

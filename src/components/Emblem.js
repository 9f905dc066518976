import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { StarBadge } from './StarBadge';

const DOT_COLORS = Array.from({ length: 24 }, (_, index) =>
  index % 3 === 0 ? 'gold' : 'primarySoft',
);

/** The app's motif, a star in a ring of dots, around `icon`. */
export function Emblem({ icon = 'book-outline', size = 128 }) {
  return (
    <ProgressRing dotColors={DOT_COLORS} size={size}>
      <StarBadge size={size * 0.72}>
        <Icon name={icon} color="primary" size={size * 0.28} />
      </StarBadge>
    </ProgressRing>
  );
}

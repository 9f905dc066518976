/** The icon and theme colour names for each status of a plan day. */
export const DAY_STYLES = {
  read: {
    icon: 'checkmark',
    fill: 'primary',
    border: 'primary',
    text: 'onPrimary',
    dot: 'primary',
  },
  due: { icon: 'book-outline', fill: 'goldTint', border: 'gold', text: 'goldText', dot: 'gold' },
  missed: {
    icon: 'time-outline',
    fill: 'dangerTint',
    border: 'dangerTint',
    text: 'danger',
    dot: 'border',
  },
  upcoming: { icon: null, fill: 'card', border: 'border', text: 'text', dot: 'border' },
};

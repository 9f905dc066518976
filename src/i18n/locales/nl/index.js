import account from './account.json';
import books from './books.json';
import common from './common.json';
import groups from './groups.json';
import library from './library.json';
import live from './live.json';
import organiser from './organiser.json';
import plans from './plans.json';
import reader from './reader.json';
import reminders from './reminders.json';

export default {
  account,
  books,
  common,
  groups,
  library,
  live,
  organiser,
  plans,
  reader,
  reminders,
};

import account from './account.json';
import common from './common.json';
import contributions from './contributions.json';
import directory from './directory.json';
import moderation from './moderation.json';
import mosqueTimes from './mosqueTimes.json';
import owner from './owner.json';
import prayer from './prayer.json';
import reviews from './reviews.json';
import scanner from './scanner.json';

export default [
  common,
  directory,
  prayer,
  account,
  reviews,
  contributions,
  scanner,
  owner,
  mosqueTimes,
  moderation,
];

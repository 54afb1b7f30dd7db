import account from './account.json';
import common from './common.json';
import community from './community.json';
import countries from './countries.json';
import explore from './explore.json';
import friends from './friends.json';
import offline from './offline.json';
import pro from './pro.json';
import ranks from './ranks.json';
import sessions from './sessions.json';
import settings from './settings.json';
import ui from './ui.json';

export const es = {
  account,
  common,
  community,
  countries,
  explore,
  friends,
  offline,
  pro,
  ranks,
  sessions,
  settings,
  ui,
};

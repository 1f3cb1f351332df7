import { account } from './account';
import { auth } from './auth';
import { calendar } from './calendar';
import { claims } from './claims';
import { common } from './common';
import { costs } from './costs';
import { cycles } from './cycles';
import { embryos } from './embryos';
import { home } from './home';
import { medicines } from './medicines';
import { money } from './money';
import { partner } from './partner';
import { pregnancyTests } from './pregnancyTests';
import { records } from './records';
import { reminders } from './reminders';
import { settings } from './settings';
import { subscription } from './subscription';
import { trends } from './trends';
import { unsavedChanges } from './unsavedChanges';
import { validation } from './validation';
import { visits } from './visits';

export const ja = {
  account,
  auth,
  calendar,
  claims,
  common,
  costs,
  cycles,
  embryos,
  home,
  medicines,
  money,
  partner,
  pregnancyTests,
  records,
  reminders,
  settings,
  subscription,
  trends,
  unsavedChanges,
  validation,
  visits,
};

import { account } from './ja/account';
import { backup } from './ja/backup';
import { calendar } from './ja/calendar';
import { chart } from './ja/chart';
import { common } from './ja/common';
import { customer } from './ja/customer';
import { customItem } from './ja/customItem';
import { dataTransfer } from './ja/dataTransfer';
import { errors } from './ja/errors';
import { featureRequest } from './ja/featureRequest';
import { followUp } from './ja/followUp';
import { merge } from './ja/merge';
import { other } from './ja/other';
import { passcode } from './ja/passcode';
import { photo } from './ja/photo';
import { plus } from './ja/plus';
import { product } from './ja/product';
import { receipt } from './ja/receipt';
import { reminder } from './ja/reminder';
import { repeat } from './ja/repeat';
import { reservation } from './ja/reservation';
import { sale } from './ja/sale';
import { setup } from './ja/setup';
import { tag } from './ja/tag';
import { timetable } from './ja/timetable';
import { validation } from './ja/validation';

export const ja = {
  account,
  backup,
  calendar,
  chart,
  common,
  customItem,
  customer,
  dataTransfer,
  errors,
  featureRequest,
  followUp,
  merge,
  other,
  passcode,
  photo,
  plus,
  product,
  receipt,
  reminder,
  repeat,
  reservation,
  sale,
  setup,
  tag,
  timetable,
  validation,
};

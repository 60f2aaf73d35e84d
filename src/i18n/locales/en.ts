import { account } from './en/account';
import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { chart } from './en/chart';
import { common } from './en/common';
import { customer } from './en/customer';
import { customItem } from './en/customItem';
import { dataTransfer } from './en/dataTransfer';
import { errors } from './en/errors';
import { featureRequest } from './en/featureRequest';
import { followUp } from './en/followUp';
import { merge } from './en/merge';
import { other } from './en/other';
import { passcode } from './en/passcode';
import { photo } from './en/photo';
import { plus } from './en/plus';
import { product } from './en/product';
import { receipt } from './en/receipt';
import { reminder } from './en/reminder';
import { repeat } from './en/repeat';
import { reservation } from './en/reservation';
import { sale } from './en/sale';
import { setup } from './en/setup';
import { tag } from './en/tag';
import { timetable } from './en/timetable';
import { validation } from './en/validation';

export const en = {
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

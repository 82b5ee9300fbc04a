import alerts from "@/shared/locales/en/alerts";
import applications from "@/shared/locales/en/applications";
import approvals from "@/shared/locales/en/approvals";
import attendance from "@/shared/locales/en/attendance";
import bank from "@/shared/locales/en/bank";
import busy from "@/shared/locales/en/busy";
import calendar from "@/shared/locales/en/calendar";
import cases from "@/shared/locales/en/cases";
import closing from "@/shared/locales/en/closing";
import cover from "@/shared/locales/en/cover";
import credentials from "@/shared/locales/en/credentials";
import earnings from "@/shared/locales/en/earnings";
import extras from "@/shared/locales/en/extras";
import feed from "@/shared/locales/en/feed";
import hours from "@/shared/locales/en/hours";
import notifications from "@/shared/locales/en/notifications";
import onboarding from "@/shared/locales/en/onboarding";
import organisations from "@/shared/locales/en/organisations";
import payments from "@/shared/locales/en/payments";
import payouts from "@/shared/locales/en/payouts";
import places from "@/shared/locales/en/places";
import ratings from "@/shared/locales/en/ratings";
import reach from "@/shared/locales/en/reach";
import review from "@/shared/locales/en/review";
import rota from "@/shared/locales/en/rota";
import settings from "@/shared/locales/en/settings";
import shifts from "@/shared/locales/en/shifts";
import teams from "@/shared/locales/en/teams";
import transfers from "@/shared/locales/en/transfers";

/** The subjects that a browser downloads with the signed-in screens. */
export default {
  alerts,
  applications,
  approvals,
  attendance,
  bank,
  busy,
  calendar,
  cases,
  closing,
  cover,
  credentials,
  earnings,
  extras,
  feed,
  hours,
  notifications,
  onboarding,
  organisations,
  payments,
  payouts,
  places,
  ratings,
  reach,
  review,
  rota,
  settings,
  shifts,
  teams,
  transfers,
};

import alerts from "@/shared/locales/pt-BR/alerts";
import applications from "@/shared/locales/pt-BR/applications";
import approvals from "@/shared/locales/pt-BR/approvals";
import attendance from "@/shared/locales/pt-BR/attendance";
import bank from "@/shared/locales/pt-BR/bank";
import busy from "@/shared/locales/pt-BR/busy";
import calendar from "@/shared/locales/pt-BR/calendar";
import cases from "@/shared/locales/pt-BR/cases";
import closing from "@/shared/locales/pt-BR/closing";
import cover from "@/shared/locales/pt-BR/cover";
import credentials from "@/shared/locales/pt-BR/credentials";
import earnings from "@/shared/locales/pt-BR/earnings";
import extras from "@/shared/locales/pt-BR/extras";
import feed from "@/shared/locales/pt-BR/feed";
import hours from "@/shared/locales/pt-BR/hours";
import notifications from "@/shared/locales/pt-BR/notifications";
import onboarding from "@/shared/locales/pt-BR/onboarding";
import organisations from "@/shared/locales/pt-BR/organisations";
import payments from "@/shared/locales/pt-BR/payments";
import payouts from "@/shared/locales/pt-BR/payouts";
import places from "@/shared/locales/pt-BR/places";
import ratings from "@/shared/locales/pt-BR/ratings";
import reach from "@/shared/locales/pt-BR/reach";
import review from "@/shared/locales/pt-BR/review";
import rota from "@/shared/locales/pt-BR/rota";
import settings from "@/shared/locales/pt-BR/settings";
import shifts from "@/shared/locales/pt-BR/shifts";
import teams from "@/shared/locales/pt-BR/teams";
import transfers from "@/shared/locales/pt-BR/transfers";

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

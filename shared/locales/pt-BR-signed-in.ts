import alerts from "@/shared/locales/pt-BR/alerts";
import applications from "@/shared/locales/pt-BR/applications";
import approvals from "@/shared/locales/pt-BR/approvals";
import attendance from "@/shared/locales/pt-BR/attendance";
import bank from "@/shared/locales/pt-BR/bank";
import cases from "@/shared/locales/pt-BR/cases";
import credentials from "@/shared/locales/pt-BR/credentials";
import earnings from "@/shared/locales/pt-BR/earnings";
import feed from "@/shared/locales/pt-BR/feed";
import notifications from "@/shared/locales/pt-BR/notifications";
import onboarding from "@/shared/locales/pt-BR/onboarding";
import organisations from "@/shared/locales/pt-BR/organisations";
import payments from "@/shared/locales/pt-BR/payments";
import payouts from "@/shared/locales/pt-BR/payouts";
import places from "@/shared/locales/pt-BR/places";
import ratings from "@/shared/locales/pt-BR/ratings";
import review from "@/shared/locales/pt-BR/review";
import settings from "@/shared/locales/pt-BR/settings";
import shifts from "@/shared/locales/pt-BR/shifts";

/** The subjects that a browser downloads with the signed-in screens. */
export default {
  alerts,
  applications,
  approvals,
  attendance,
  bank,
  cases,
  credentials,
  earnings,
  feed,
  notifications,
  onboarding,
  organisations,
  payments,
  payouts,
  places,
  ratings,
  review,
  settings,
  shifts,
};

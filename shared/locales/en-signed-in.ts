import alerts from "@/shared/locales/en/alerts";
import applications from "@/shared/locales/en/applications";
import approvals from "@/shared/locales/en/approvals";
import attendance from "@/shared/locales/en/attendance";
import bank from "@/shared/locales/en/bank";
import cases from "@/shared/locales/en/cases";
import credentials from "@/shared/locales/en/credentials";
import earnings from "@/shared/locales/en/earnings";
import feed from "@/shared/locales/en/feed";
import notifications from "@/shared/locales/en/notifications";
import onboarding from "@/shared/locales/en/onboarding";
import organisations from "@/shared/locales/en/organisations";
import payments from "@/shared/locales/en/payments";
import payouts from "@/shared/locales/en/payouts";
import places from "@/shared/locales/en/places";
import ratings from "@/shared/locales/en/ratings";
import review from "@/shared/locales/en/review";
import settings from "@/shared/locales/en/settings";
import shifts from "@/shared/locales/en/shifts";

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

ALTER TABLE "urgent_alert_days" DROP CONSTRAINT "urgent_alert_days_user_id_users_id_fk";

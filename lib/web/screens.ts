import type { Routes } from "@/lib/web/routes";

export const screens: Routes = require.context("../../app", true, /\.tsx$/);

import type { Routes } from "@/lib/web-routes/context";

export const screens: Routes = require.context("../../app", true, /\.tsx$/);

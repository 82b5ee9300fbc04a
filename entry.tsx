import "expo-router/entry";
// The system can start the app for a tap, a check or the Android service without drawing any screen.
import "@/lib/background/tasks";

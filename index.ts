import 'expo-router/entry'
// The system can start the app with no screen, and looks for this task.
import '@/services/sync/background-task.service'

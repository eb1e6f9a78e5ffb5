export { TasksScreen as default } from "@/components/tasks/tasks-screen";

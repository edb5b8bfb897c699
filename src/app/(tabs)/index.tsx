export { TaskListScreen as default } from "@/features/task-list/task-list-screen";

export { TaskEditorScreen as default } from "@/features/task-editor/task-editor-screen";

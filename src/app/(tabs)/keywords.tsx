export { KeywordsScreen as default } from "@/features/keywords/keywords-screen";

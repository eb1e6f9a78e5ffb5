export { SamplingScreen as default } from "@/components/sampling/sampling-screen";

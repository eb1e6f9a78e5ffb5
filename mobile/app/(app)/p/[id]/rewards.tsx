export { RewardsScreen as default } from "@/components/rewards/rewards-screens";

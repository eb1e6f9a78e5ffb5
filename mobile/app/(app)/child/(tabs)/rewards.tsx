export { ChildRewardsScreen as default } from "@/components/rewards/rewards-screens";

export default function PlannerPage() {
  return null;
}

export function PushProvider({ children }) {
  return children;
}

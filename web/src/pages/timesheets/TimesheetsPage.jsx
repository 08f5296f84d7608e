export default function TimesheetsPage() {
  return null;
}

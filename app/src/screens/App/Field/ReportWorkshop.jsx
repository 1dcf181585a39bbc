import { useReportWorkshop } from '../../../hooks/field/useReportWorkshop';

/** Draws nothing. It is mounted beside the navigator, so that a report is printed whichever screen is open. */
export default function ReportWorkshop() {
  useReportWorkshop();
  return null;
}

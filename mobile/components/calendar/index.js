export { AvailabilityCalendar } from './AvailabilityCalendar';
export { DateField } from './DateField';
export { MonthCalendar } from './MonthCalendar';
export { RentalDates, rentalRefusal } from './RentalDates';
export { useRentalCalendar } from '../../hooks/useRentalCalendar';

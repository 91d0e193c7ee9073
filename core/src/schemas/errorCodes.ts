/** Every reason for which a request, a record or a form field is refused. The app translates each code. */
export const ERROR_CODES = [
  // Requests
  'invalid_request',
  'unauthorized',
  'forbidden',
  'not_found',
  'route_not_found',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'id_in_use',
  'required',
  'invalid_characters',
  'text_too_long',
  'invalid_number',
  'number_out_of_range',

  // Accounts
  'invalid_credentials',
  'account_deactivated',
  'email_in_use',
  'license_in_use',
  'invalid_invite',
  'invalid_co_driver',
  'cannot_deactivate_self',
  'timezone_locked',
  'invalid_email',
  'password_length',
  'name_length',
  'company_name_length',
  'invalid_dot_number',
  'invalid_license_number',

  // Vehicles
  'unit_number_in_use',
  'vin_in_use',
  'unknown_vehicle',
  'invalid_unit_number',
  'invalid_vin',
  'plate_length',
  'serial_length',
  'vehicle_moving',

  // Duty log
  'event_in_future',
  'invalid_date_range',
  'status_not_allowed',
  'location_length',
  'annotation_length',
  'note_length',
  'invalid_trailer_numbers',
  'shipping_document_length',
  // Edits and exceptions
  'driving_protected',
  'edit_outdated',
  'edit_in_future',
  'end_before_start',
  'day_not_certified',
  'drive_already_claimed',
  'not_team_driving',
  'shift_not_started',
  'exception_already_claimed',
  'exception_used_this_week',
  'not_released_at_terminal',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

// 49 CFR 395 Appendix A 4.8.2.1.1 to 4.8.2.1.11: each segment starts with its fixed title, in this order.
export const SEGMENT_TITLES = {
  header: 'ELD File Header Segment:',
  users: 'User List:',
  vehicles: 'CMV List:',
  events: 'ELD Event List:',
  annotations: 'ELD Event Annotations or Comments:',
  certifications: "Driver's Certification/Recertification Actions:",
  faults: 'Malfunctions and Data Diagnostic Events:',
  logins: 'ELD Login/Logout Report:',
  power: 'CMV Engine Power-Up and Shut Down Activity:',
  unidentified: 'Unidentified Driver Profile Records:',
  end: 'End of File:',
} as const;

from onefold.sites.page_templates import agency, coach, consultant, real_estate, service_business

PAGE_TEMPLATES = {
    "real_estate": real_estate.TEMPLATE,
    "agency": agency.TEMPLATE,
    "consultant": consultant.TEMPLATE,
    "service_business": service_business.TEMPLATE,
    "coach": coach.TEMPLATE,
}

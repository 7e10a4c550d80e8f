/** In the order of docs/dosing-rules.md. The text is at `guidance:sources.<id>`. */
export const SOURCES = [
  {
    id: 'sheffield',
    url: 'https://library.sheffieldchildrens.nhs.uk/paracetamol-and-ibuprofen/',
  },
  {
    id: 'audace',
    url: 'https://audacepharma.com/our-products/pamamal-vita-120mg',
  },
  {
    id: 'boots',
    url: 'https://www.bootspharmacyschool.co.uk/tutor-on-demand/counter-conversations-with-nurofen-for-children',
  },
  {
    id: 'italianGuidelines',
    url: 'https://doctoryg.blogspot.com/2017/02/fever-in-children-italian-pediatric_14.html',
  },
  { id: 'doliprane', url: 'https://goodmed.com/medicaments/65103838' },
  {
    id: 'hsib',
    url: 'https://www.hsib.org.uk/news-and-events/report-examines-oral-paracetamol-toxicity-in-adults-with-low-bodyweight/',
  },
  {
    id: 'healthierTogether',
    url: 'https://healthiertogether.hrch.nhs.uk/parentscarers/worried-your-child-unwell/fever-high-temperature',
  },
  {
    id: 'nhsWales',
    url: 'https://111.wales.nhs.uk/encyclopaedia/h/article/hypothermia/',
  },
  { id: 'who', url: 'https://github.com/ewheeler/pygrowup' },
  {
    id: 'pharmacyNetwork',
    url: 'https://pharmacy-network.co.uk/otc/advising-pharmacy-customers-on-children-fever-calpol/when-to-refer-366805',
  },
  {
    id: 'rayleigh',
    url: 'https://rayleighanddistrictpcn.nhs.uk/local-support-advice/childrens-health-matters/what-to-do-if-your-child-has-a-fever',
  },
  {
    id: 'singleCare',
    url: 'https://www.singlecare.com/prescription/infants-ibuprofen/dosage',
  },
  {
    id: 'nhsParacetamol',
    url: 'https://www.nhs.uk/medicines/paracetamol-for-adults/how-and-when-to-take-paracetamol-for-adults/',
  },
  {
    id: 'nhsIbuprofen',
    url: 'https://nhs.uk/medicines/ibuprofen-for-adults/how-and-when-to-take-ibuprofen',
  },
  {
    id: 'meningitis',
    url: 'https://www.meningitis.org/meningitis/safety-netting-resources-hub',
  },
] as const;

/** The third-party works that SOUND_CREDITS does not list. */
export const OTHER_CREDITS = [
    {
        work: "Festival’s slt HTS synthetic voice",
        author: "Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology",
        licence: "BSD-style licences",
        url: "http://festvox.org/cmu_arctic/"
    },
    {
        work: "Weather data",
        author: "Open-Meteo.com",
        licence: "CC BY 4.0",
        url: "https://open-meteo.com/"
    },
    {
        work: "Cities (an extract)",
        author: "GeoNames",
        licence: "CC BY 4.0",
        url: "https://www.geonames.org/"
    },
    {
        work: "Roboto typeface",
        author: "The Roboto Project Authors",
        licence: "SIL Open Font License 1.1",
        url: "https://fonts.google.com/specimen/Roboto"
    },
    {
        work: "Lucide icons",
        author: "Lucide contributors",
        licence: "ISC",
        url: "https://lucide.dev/license"
    }
];

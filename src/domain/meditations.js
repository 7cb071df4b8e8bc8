export const MEDITATIONS = [
    { id: "body-scan", title: "Body scan for sleep", category: "sleep", durationMin: 12 },
    { id: "quiet-forest", title: "The quiet forest", category: "sleep", durationMin: 10 },
    { id: "let-the-day-go", title: "Let the day go", category: "relax", durationMin: 8 },
    {
        id: "soften-and-release",
        title: "Soften and release",
        category: "relax",
        durationMin: 6
    },
    { id: "first-light", title: "First light", category: "morning", durationMin: 4 },
    { id: "clear-start", title: "A clear start", category: "morning", durationMin: 5 }
];

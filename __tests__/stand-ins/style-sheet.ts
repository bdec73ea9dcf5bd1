// Metro compiles the Tailwind sheet. Under Jest, class names carry no styles.
export {}

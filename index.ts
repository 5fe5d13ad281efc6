import "./src/app";

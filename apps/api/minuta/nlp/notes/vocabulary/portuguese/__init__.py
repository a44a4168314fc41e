"""The verbs, cues and phrases of Portuguese."""

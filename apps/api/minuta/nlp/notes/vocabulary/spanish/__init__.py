"""The verbs, cues and phrases of Spanish."""
